<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The date and time pickers take their colour from colorAccent. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorPrimary">@color/brand</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/brand</item>
    </style>

    <style name="DialogActivityTheme" parent="AppTheme">
        <item name="alertDialogTheme">@style/DialogTheme</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@android:color/transparent</item>
        <item name="android:windowIsTranslucent">true</item>
    </style>

    <style name="DialogTheme" parent="Theme.AppCompat.DayNight.Dialog.Alert">
        <item name="android:fontFamily">@font/dm_sans_regular</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:windowTitleStyle">@style/DialogTitle</item>
        <item name="buttonBarButtonStyle">@style/DialogButton</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="DialogTitle">
        <item name="android:fontFamily">@font/dm_sans_bold</item>
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">20sp</item>
    </style>

    <style name="DialogButton" parent="Widget.AppCompat.Button.ButtonBar.AlertDialog">
        <item name="android:fontFamily">@font/dm_sans_bold</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
