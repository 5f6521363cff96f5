import { readFile } from 'node:fs/promises';
import { openPdf } from '../support/pdf';
import type { AppPage } from './AppPage';

interface PrintJob {
  name: string;
  html: string;
}

/** Reports, the CSV file and backups, as they leave and enter the browser. */
export class ExportPage {
  constructor(private readonly app: AppPage) {}

  /** A browser with no window has no print dialog, so the page keeps what it was asked to print. */
  async openReports() {
    await this.app.page.addInitScript(() => {
      window.print = () => {
        const html = `<!DOCTYPE html>${document.documentElement.outerHTML}`;
        Object.assign(parent, { printJob: { name: parent.document.title, html } });
      };
    });
    await this.app.more('Raporlar');
  }

  /** Taps PDF oluştur, and prints the result in a tab that can fetch nothing. */
  async generatePdf() {
    const { page } = this.app;
    await page.evaluate('window.printJob = undefined');
    await this.app.tap('PDF oluştur');
    const job = await page.waitForFunction<PrintJob>('window.printJob');
    const { name, html } = await job.jsonValue();

    const printer = await page.context().newPage();
    await printer.route('**', route => route.abort());
    await printer.setContent(html);
    const bytes = await printer.pdf({ preferCSSPageSize: true });
    await printer.close();
    return { name, ...(await openPdf(bytes)) };
  }

  async openDataExport() {
    await this.app.more('Ayarlar');
    await this.app.tap('Verileri dışa aktar');
  }

  async download(button: 'CSV oluştur' | 'Yedek oluştur') {
    const [download] = await Promise.all([
      this.app.page.waitForEvent('download'),
      this.app.tap(button),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async chooseFile(buffer: Buffer) {
    const [chooser] = await Promise.all([
      this.app.page.waitForEvent('filechooser'),
      this.app.tap('Dosya seç'),
    ]);
    await chooser.setFiles({ name: 'yedek.json', mimeType: 'application/json', buffer });
  }
}
