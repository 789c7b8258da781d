<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp" android:height="96dp" android:viewportWidth="44" android:viewportHeight="44">
  <path android:fillColor="@color/logo_background"
      android:pathData="M12,0 h20 a12,12 0 0 1 12,12 v20 a12,12 0 0 1 -12,12 h-20 a12,12 0 0 1 -12,-12 v-20 a12,12 0 0 1 12,-12 z"/>
  <path android:pathData="@string/logo_path" android:strokeColor="@color/logo_foreground"
      android:strokeLineCap="round" android:strokeWidth="3.2"/>
</vector>
