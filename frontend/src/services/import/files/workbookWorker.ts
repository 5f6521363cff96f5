import { parseWorkbook } from './workbook';

self.onmessage = ({ data, ports }: MessageEvent<Uint8Array>) =>
  ports[0]?.postMessage(parseWorkbook(data));
self.postMessage('ready');
