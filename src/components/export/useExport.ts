import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import { shareNotebook, type ExportFormat } from '@/src/lib/fieldbook/export/exporter';
import type { Notebook } from '@/src/lib/fieldbook/export/pdfDocument';
import { describePhotoShortfall, encodePdfPhotos } from '@/src/lib/fieldbook/export/pdfPhotos';

export type ExportState =
  | { status: 'idle' }
  | { status: 'encoding'; photoIndex: number; photoCount: number }
  | { status: 'confirming'; message: string; onConfirm: () => void }
  | { status: 'sharing' }
  | { status: 'failed'; error: unknown };

interface Export {
  state: ExportState;
  startExport: (format: ExportFormat, notebook: Notebook) => void;
  /** Has no effect on the file once its status is "sharing". Unmounting cancels too. */
  cancelExport: () => void;
}

export function useExport(onShared: () => void): Export {
  const { imageCache } = useAccount();
  const { sharing } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportError(error: unknown): void {
    setState({ status: 'failed', error });
  }

  async function runExport(format: ExportFormat, notebook: Notebook): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const photos = format === 'pdf' ? notebook.records.flatMap((record) => record.photos) : [];
    const encodedPhotos = await encodePdfPhotos(photos, {
      imageCache,
      sharing,
      signal,
      onProgress: (photoIndex) =>
        setState({ status: 'encoding', photoIndex, photoCount: photos.length }),
    });
    if (signal.aborted) return;

    async function shareFile(): Promise<void> {
      setState({ status: 'sharing' });
      await shareNotebook(sharing, format, notebook, encodedPhotos);
      if (!signal.aborted) onShared();
    }

    const message = describePhotoShortfall(photos, encodedPhotos);
    if (message === null) return shareFile();
    setState({ status: 'confirming', message, onConfirm: () => shareFile().catch(reportError) });
  }

  return {
    state,
    startExport: (format, notebook) => runExport(format, notebook).catch(reportError),
    cancelExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
