<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent">
    <ImageView
        android:id="@+id/tint"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_background" />
    <FrameLayout
        android:id="@+id/habit"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:background="@drawable/widget_ripple"
        android:padding="@dimen/widget_padding">
        <TextView
            android:id="@+id/emoji"
            android:layout_width="wrap_content"
            android:layout_height="@dimen/widget_mark_size"
            android:gravity="center_vertical"
            android:importantForAccessibility="no"
            android:textColor="@color/text"
            android:textSize="30dp" />
        <FrameLayout
            android:layout_width="@dimen/widget_mark_size"
            android:layout_height="@dimen/widget_mark_size"
            android:layout_gravity="top|end">
            <ImageView
                android:id="@+id/dot"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:importantForAccessibility="no" />
            <ImageView
                android:id="@+id/glyph"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:importantForAccessibility="no"
                android:padding="10dp" />
        </FrameLayout>
        <ImageView
            android:id="@+id/label"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:importantForAccessibility="no"
            android:layout_gravity="bottom|start"
            android:tint="@color/text" />
    </FrameLayout>
</FrameLayout>
