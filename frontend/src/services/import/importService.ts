import type { CategoryService } from '../categories/categoryService';
import type { ServiceContext } from '../context';
import type { PickedFile } from '../device/documents.types';
import { type OnProgress, pace, ROWS_PER_STEP } from '../export/steps';
import { selectPastImports, takeChanges, takePastImport } from './importQueries';
import { MAX_FILE_MEGABYTES, Refusal } from './refusal';

export function createImportService(context: ServiceContext, categories: CategoryService) {
  const { database, device } = context;

  /** The readers are large and seldom used, so they are no part of the first script. */
  const load = async () => (await import('./importer')).createImporter(context, categories);

  return {
    load,

    pick: () => device.documents.pickFile(),

    /** Reads a file, or throws a `Refusal`. */
    async open(file: PickedFile) {
      if (file.size > MAX_FILE_MEGABYTES * 1e6) throw new Refusal('tooLarge');
      return (await load()).open(file);
    },

    past: () => database.read(selectPastImports),

    /** Takes back what an import wrote, wherever a record still holds it. */
    undo: (id: number, onProgress?: OnProgress) =>
      database.write(async writer => {
        const parts = await takePastImport(writer, id);
        const stepDone = pace(parts.length * ROWS_PER_STEP, onProgress);
        for (const { part } of parts) {
          await writer.takeBack(await takeChanges(writer, part));
          await stepDone(ROWS_PER_STEP);
        }
        writer.touch('importLine');
      }),
  };
}
