import { parseWorkbook } from './workbook';

self.onmessage = ({ data }: MessageEvent<Uint8Array>) => self.postMessage(parseWorkbook(data));
