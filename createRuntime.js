import { createEventTracker } from './platform/analytics';
import { createAccountService } from './services/accountService';
import { createChallengeService } from './services/challengeService';
import { createDatabase } from './services/database/createDatabase';
import { createEntryService } from './services/entryService';
import { createExportService } from './services/exportService';
import { createHabitService } from './services/habitService';
import { createHistoryService } from './services/historyService';
import { createImportService } from './services/importService';
import { createLifecycleService } from './services/lifecycleService';
import { createMessageService } from './services/messageService';
import { createPreferenceService } from './services/preferenceService';
import { createReminderService } from './services/reminderService';
import { createRuleService } from './services/ruleService';
import { createShortcutService } from './services/shortcutService';
import { createSyncService } from './services/sync/syncService';
import { createWakeService } from './services/wakeService';
import { createWidgetService } from './services/widgetService';
import { createWorkoutService } from './services/workoutService';
import { createAppStore } from './store/appStore';

/**
 * Wires the store and the services to a `platform`, which docs/platform.md
 * describes. It uses no React, so a background wake can run it. Each factory
 * receives the parts created before it.
 */
export const createRuntime = platform => {
  const runtime = {
    ...platform,
    store: createAppStore(),
    trackEvent: createEventTracker(platform.analytics),
  };
  runtime.database = createDatabase(runtime);
  runtime.messageService = createMessageService(runtime);
  runtime.habitService = createHabitService(runtime);
  runtime.entryService = createEntryService(runtime);
  runtime.challengeService = createChallengeService(runtime);
  runtime.preferenceService = createPreferenceService(runtime);
  runtime.historyService = createHistoryService(runtime);
  runtime.workoutService = createWorkoutService(runtime);
  runtime.widgetService = createWidgetService(runtime);
  runtime.reminderService = createReminderService(runtime);
  runtime.wakeService = createWakeService(runtime);
  runtime.ruleService = createRuleService(runtime);
  runtime.shortcutService = createShortcutService(runtime);
  runtime.exportService = createExportService(runtime);
  runtime.importService = createImportService(runtime);
  runtime.syncService = createSyncService(runtime);
  runtime.accountService = createAccountService(runtime);
  runtime.lifecycleService = createLifecycleService(runtime);
  return runtime;
};
