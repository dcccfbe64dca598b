<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:padding="@dimen/widget_cell_inset">
    <ImageView
        android:id="@+id/tint"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_cell_background" />
    <LinearLayout
        android:id="@+id/habit"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:background="@drawable/widget_ripple"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingHorizontal="@dimen/widget_cell_padding">
        <!-- The ring surrounds the emoji, and the filled dot covers it. -->
        <FrameLayout
            android:layout_width="@dimen/widget_cell_mark_size"
            android:layout_height="@dimen/widget_cell_mark_size">
            <TextView
                android:id="@+id/emoji"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:gravity="center"
                android:importantForAccessibility="no"
                android:textColor="@color/text"
                android:textSize="16dp" />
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
                android:padding="8dp" />
        </FrameLayout>
        <ImageView
            android:id="@+id/label"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:importantForAccessibility="no"
            android:layout_marginStart="@dimen/widget_cell_padding"
            android:tint="@color/text" />
    </LinearLayout>
</FrameLayout>
