import app.amble.habits.core.HabitState
import app.amble.habits.core.ReminderSchedule
import app.amble.habits.core.ReminderStore
import app.amble.habits.core.SharedStore
import app.amble.habits.core.SnapshotUpdate
import app.amble.habits.core.TapRecorder
import app.amble.habits.core.formatJson
import app.amble.habits.core.parseJsonObject
import com.google.gson.JsonObject
import java.io.File
import java.io.PrintStream
import java.util.Calendar
import java.util.Locale
import java.util.TimeZone
import kotlin.concurrent.thread

/** Runs the core package for the tests: one JSON request on each line of stdin, one response on stdout. */
fun main() {
  val output = PrintStream(System.out, true, "UTF-8")
  System.`in`.bufferedReader().forEachLine { line ->
    val response = runCatching { handleRequest(parseJsonObject(line)) }.fold(
      onSuccess = { result -> mapOf("result" to result.takeUnless { it is Unit }) },
      onFailure = { error -> mapOf("error" to error.toString()) },
    )
    output.println(formatJson(response))
  }
}

private fun handleRequest(request: JsonObject): Any? {
  Locale.setDefault(Locale.forLanguageTag(request["locale"].asString))
  TimeZone.setDefault(TimeZone.getTimeZone(request["timeZone"].asString))
  val now = request["now"].asLong
  val text by lazy { request["text"].asString }
  val names by lazy { request["names"].asJsonArray.map { it.asString } }
  val container = File(request["container"].asString)
  val store = SharedStore(container)
  val reminders = ReminderStore(container)
  val habit by lazy { store.readHabits(listOf(text)).firstOrNull() }

  return when (val method = request["method"].asString) {
    "writeSnapshot" -> store.writeSnapshot(SnapshotUpdate(parseJsonObject(text)))
    "readInbox" -> formatJson(store.readInbox().map { it.toMap() })
    "removeInboxFiles" -> store.removeInboxFiles(names)
    "quarantineInboxFiles" -> store.quarantineInboxFiles(names)
    "schedule" -> reminders.saveSchedule(ReminderSchedule(parseJsonObject(text)), now)
    "cancel" -> reminders.removeSchedule(text)
    "listScheduledIds" -> reminders.listScheduleIds()
    "getNextReminderTime" -> reminders.findNextTime(now)
    "takeDueTitles" -> reminders.takeDueSchedules(now).map { it.title }
    "listHabitIds" -> store.readHabits().map { it.habit.id }
    "readWidget" -> habit?.getState(now)?.let(::describeWidget)
    "getNextChangeTime" -> habit?.getNextChangeTime(now)
    "tapWidget" -> TapRecorder.toggleHabit(store, text, now)
    "tapConcurrently" -> runConcurrently(request["count"].asInt) { TapRecorder.toggleHabit(store, text, now) }
    "getDeviceYear" -> Calendar.getInstance().apply { timeInMillis = now }.get(Calendar.YEAR)
    else -> error("Unknown method $method")
  }
}

private fun runConcurrently(threadCount: Int, operation: () -> Unit) =
  List(threadCount) { thread(block = operation) }.forEach { it.join() }

private fun describeWidget(state: HabitState) = mapOf(
  "title" to state.habit.title,
  "date" to state.date,
  "completed" to state.completed,
  "caption" to state.caption,
  "isBreakHabit" to state.habit.isBreakHabit,
  "tones" to listOf(state.habit.tone.light, state.habit.tone.dark).map { "#%06X".format(it and 0xFFFFFF) },
)
