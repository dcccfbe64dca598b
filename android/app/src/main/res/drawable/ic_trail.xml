<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="74"
    android:viewportHeight="74">
    <group
        android:translateX="-13"
        android:translateY="-13">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26.8,80a2.6,2.6 0,1 0,5.2,0a2.6,2.6 0,1 0,-5.2,0zM35.3,79.8a3,3 0,1 0,6,0a3,3 0,1 0,-6,0zM44.5,78.7a3.4,3.4 0,1 0,6.8,0a3.4,3.4 0,1 0,-6.8,0zM54.2,75.9a3.8,3.8 0,1 0,7.6,0a3.8,3.8 0,1 0,-7.6,0zM58.9,65.8a4.2,4.2 0,1 0,8.4,0a4.2,4.2 0,1 0,-8.4,0zM47.8,60.4a4.6,4.6 0,1 0,9.2,0a4.6,4.6 0,1 0,-9.2,0zM34.9,57.3a5,5 0,1 0,10,0a5,5 0,1 0,-10,0zM23.8,48.5a5.5,5.5 0,1 0,11,0a5.5,5.5 0,1 0,-11,0zM30.5,35.6a6,6 0,1 0,12,0a6,6 0,1 0,-12,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M45.5,32a15.5,15.5 0,1 0,31,0a15.5,15.5 0,1 0,-31,0zM52.39,33.81a2,2 0,0 1,2.82,-2.82L58.76,34.53L66.94,25.83a2,2 0,0 1,2.92,2.74L60.26,38.77a2,2 0,0 1,-2.87,0.04z" />
    </group>
</vector>
