<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/brand/mark.svg in white. notification-scheduler.ts names this file. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group
        android:translateX="-26"
        android:translateY="-24">
        <path
            android:pathData="M35.5,66.5 C37,50 44.5,37 54,37 C63.5,37 71,50 72.5,66.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M28,66.5 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M46.5,37 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M65,66.5 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
    </group>
</vector>
