import { describeImportError } from '../services/importService';

/** Returns `window.amble`. Each call uses the service that the screen uses. */
export const createPreviewApi = (runtime, system, widgetHost) => {
  const { accountService, exportService, importService, lifecycleService } =
    runtime;

  const calls = {
    exportData: async () =>
      JSON.parse((await exportService.buildExport()).join('')),

    async importFile(_name, bytes) {
      try {
        await importService.applyImport(
          await importService.previewImport(bytes),
        );
      } catch (cause) {
        throw new Error(describeImportError(cause), { cause });
      }
    },

    wake: lifecycleService.handleForeground,

    async emitWorkout(workout) {
      runtime.workoutSource.recordWorkout(workout);
      await runtime.wakeService.wake();
    },

    openLink: runtime.shortcutService.openLink,

    async tapWidget(habitId) {
      // Reaching a widget means leaving the app first.
      await lifecycleService.handleBackground();
      widgetHost.tapWidget(habitId);
    },

    setOnline: isOnline => system.setState({ isOnline }),
    signUp: accountService.signUp,
    signIn: accountService.signIn,
    signOut: () => accountService.signOut({ keepHabits: true }),
  };

  const wrapCall =
    call =>
    async (...callArguments) => {
      await lifecycleService.finishStart();
      const result = await call(...callArguments);
      await runtime.database.flush();
      return result;
    };

  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, wrapCall(call)]),
  );
};
