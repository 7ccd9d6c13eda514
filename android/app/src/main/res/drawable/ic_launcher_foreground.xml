<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:pivotX="12"
        android:pivotY="12"
        android:scaleX="0.5"
        android:scaleY="0.5">
        <path
            android:pathData="M1.98 14.66L14.43 17.3C18.06 18.07 21.16 15.82 21.91 12.29C22.48 9.59 21.3 7.4 19.25 6.96C17.86 6.67 16.64 7.38 16.36 8.68M3.94 10.02L21.22 13.7M7.65 10.81L5.6 15.43M13.23 12L13.22 17.05"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
