<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg as a silhouette: Android draws only a small icon's alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M1,12a11,11 0 1,0 22,0a11,11 0 1,0 -22,0z M5,12a7,7 0 1,0 14,0a7,7 0 1,0 -14,0z M8,12.5h2v3h-2z M11,10.5h2v5h-2z M14,8h2v7.5h-2z" />
</vector>
