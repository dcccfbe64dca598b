<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.amble.habits.widgets.WidgetSetupActivity"
    android:description="@string/single_widget_description"
    android:initialLayout="@layout/widget_empty"
    android:minHeight="110dp"
    android:minWidth="110dp"
    android:previewImage="@drawable/single_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="2"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen|keyguard"
    android:widgetFeatures="reconfigurable" />
