<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:contentDescription="@string/choose_habit"
    android:foreground="@drawable/widget_ripple"
    android:gravity="center"
    android:orientation="vertical">
    <ImageView
        android:layout_width="@dimen/widget_mark_size"
        android:layout_height="@dimen/widget_mark_size"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_trail"
        android:tint="@color/accent" />
    <ImageView
        android:id="@+id/label"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:importantForAccessibility="no"
        android:layout_marginTop="8dp"
        android:tint="@color/text" />
</LinearLayout>
