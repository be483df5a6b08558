<!-- The mark of src/assets/logo.svg. Its 120 units span the visible 72 dp of the adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M31,42 a29,29 0 0 0 58,0 M60,71 v23"
            android:strokeColor="#16181B"
            android:strokeLineCap="round"
            android:strokeWidth="15" />
        <path
            android:fillColor="#5454A9"
            android:pathData="M48,36 a12,12 0 1 0 24,0 a12,12 0 1 0 -24,0 z" />
    </group>
</vector>
