<!-- src/assets/logo.svg at 120 dp, inside the 192 dp circular mask of the splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="84" android:translateY="84">
        <path
            android:fillColor="#BCDC64"
            android:pathData="M36,0 h48 a36,36 0 0 1 36,36 v48 a36,36 0 0 1 -36,36 h-48 a36,36 0 0 1 -36,-36 v-48 a36,36 0 0 1 36,-36 z" />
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
