<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group
        android:translateX="28"
        android:translateY="28">
        <path
            android:fillColor="#709775"
            android:pathData="M26.8,80a2.6,2.6 0,1 0,5.2,0a2.6,2.6 0,1 0,-5.2,0z" />
        <path
            android:fillColor="#799F7E"
            android:pathData="M35.3,79.8a3,3 0,1 0,6,0a3,3 0,1 0,-6,0z" />
        <path
            android:fillColor="#82A687"
            android:pathData="M44.5,78.7a3.4,3.4 0,1 0,6.8,0a3.4,3.4 0,1 0,-6.8,0z" />
        <path
            android:fillColor="#8BAE90"
            android:pathData="M54.2,75.9a3.8,3.8 0,1 0,7.6,0a3.8,3.8 0,1 0,-7.6,0z" />
        <path
            android:fillColor="#94B698"
            android:pathData="M58.9,65.8a4.2,4.2 0,1 0,8.4,0a4.2,4.2 0,1 0,-8.4,0z" />
        <path
            android:fillColor="#9EBDA1"
            android:pathData="M47.8,60.4a4.6,4.6 0,1 0,9.2,0a4.6,4.6 0,1 0,-9.2,0z" />
        <path
            android:fillColor="#A7C5AA"
            android:pathData="M34.9,57.3a5,5 0,1 0,10,0a5,5 0,1 0,-10,0z" />
        <path
            android:fillColor="#B0CCB3"
            android:pathData="M23.8,48.5a5.5,5.5 0,1 0,11,0a5.5,5.5 0,1 0,-11,0z" />
        <path
            android:fillColor="#B9D4BC"
            android:pathData="M30.5,35.6a6,6 0,1 0,12,0a6,6 0,1 0,-12,0z" />
        <path
            android:fillColor="#F3F6F2"
            android:pathData="M45.5,32a15.5,15.5 0,1 0,31,0a15.5,15.5 0,1 0,-31,0z" />
        <path
            android:pathData="M53.8,32.4l5,5l9.6,-10.2"
            android:strokeColor="#415D43"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
