<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/brand/mark.svg, for the launcher icon and the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M35.5,66.5 C37,50 44.5,37 54,37 C63.5,37 71,50 72.5,66.5"
        android:strokeColor="#B8B2A4"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
    <path
        android:fillColor="#7AC6FF"
        android:pathData="M28,66.5 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
    <path
        android:fillColor="#FFD600"
        android:pathData="M46.5,37 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
    <path
        android:fillColor="#FF8A6B"
        android:pathData="M65,66.5 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
</vector>
