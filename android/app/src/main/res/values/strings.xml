<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Amble</string>
    <string name="cancel">Cancel</string>
    <string name="choose_habit">Choose a habit</string>
    <string name="choose_habits">Choose up to four habits</string>
    <string name="close">Close</string>
    <string name="grid_widget_description">See today at a glance, and tap any habit to mark it.</string>
    <string name="grid_widget_name">Up to four habits</string>
    <string name="habit_limit_message">This widget holds four habits. Untick one to make room.</string>
    <string name="no_habits_message">Add a habit in Amble, then come back and tap “Choose a habit”.</string>
    <string name="no_habits_title">No habits yet</string>
    <string name="open_app">Open Amble</string>
    <string name="reminder_channel_name">Reminders</string>
    <string name="save">Save</string>
    <string name="single_widget_description">Tap to mark today. Tap again to undo.</string>
    <string name="single_widget_name">One habit</string>
    <string name="tile_name">Habit</string>
    <string name="workout_privacy_message">Amble reads the type, length and end time of your workouts, and uses them only to mark the habits you link to them. It never writes to Health Connect.\n\nA matching workout adds a short note to that day, such as “Running · 32 min”. The note and the workout’s identifier are kept with your habits: on this device, in its backup, and in your own account if you sign in to sync. They are never sold or used for advertising.\n\nYou can turn access off in Health Connect at any time, and delete your account in Amble’s Settings.</string>
    <string name="workout_privacy_title">How Amble uses workouts</string>
</resources>
