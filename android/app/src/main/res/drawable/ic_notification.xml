<!-- The mark of src/assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="90"
    android:viewportHeight="90">
    <group android:translateX="-15" android:translateY="-18">
        <path
            android:pathData="M31,42 a29,29 0 0 0 58,0 M60,71 v23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="15" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48,36 a12,12 0 1 0 24,0 a12,12 0 1 0 -24,0 z" />
    </group>
</vector>
