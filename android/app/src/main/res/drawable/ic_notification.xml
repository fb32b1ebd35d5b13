<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M8,6V42M8,20H40M8,36H40M40,20V42M28,20V36M28,28H40"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M12,12a4,4 0,1 0,8 0a4,4 0,1 0,-8 0z"
        android:fillColor="#FFFFFF" />
    <path
        android:pathData="M24,8h9a9,9 0,0 1,9 9v3H22V10a2,2 0,0 1,2 -2z"
        android:fillColor="#FFFFFF" />
</vector>
