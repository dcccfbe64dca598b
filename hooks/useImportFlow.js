import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { describeImportError } from '../services/importService';

const START = { name: 'start' };

/** Leads through an import. `step.name` is 'start', 'reading', 'dateOrder', 'preview' or 'importing'. */
export const useImportFlow = onImported => {
  const { importService } = useRuntime();
  const [step, setStep] = useState(START);

  const showError = error =>
    setStep({ ...START, errorText: describeImportError(error) });

  const previewFile = async (bytes, dateOrder) => {
    const onProgress = fraction => setStep({ name: 'reading', fraction });
    onProgress(0);
    try {
      const content = await importService.previewImport(bytes, {
        dateOrder,
        onProgress,
      });
      setStep({ name: 'preview', content });
    } catch (error) {
      if (error.code === 'ambiguousDates') {
        setStep({ name: 'dateOrder', bytes, example: error.details });
      } else {
        showError(error);
      }
    }
  };

  const confirmImport = () => {
    const onProgress = fraction => setStep({ name: 'importing', fraction });
    onProgress(0);
    importService
      .applyImport(step.content, onProgress)
      .then(onImported, showError);
  };

  return {
    step,
    confirmImport,
    chooseFile: () =>
      importService
        .pickFile()
        .then(bytes => bytes && previewFile(bytes), showError),
    chooseDateOrder: dateOrder => previewFile(step.bytes, dateOrder),
    cancelImport: () => setStep(START),
  };
};
