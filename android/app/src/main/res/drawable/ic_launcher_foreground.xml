<!-- The 44-unit mark fills the 72 dp that a launcher shows of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="66" android:viewportHeight="66">
  <group android:translateX="11" android:translateY="11">
    <path android:pathData="@string/logo_path" android:strokeColor="@color/logo_foreground"
        android:strokeLineCap="round" android:strokeWidth="3.2"/>
  </group>
</vector>
