<resources>
  <string name="app_name">Hoistline</string>
  <string name="logo_path" translatable="false">M11,10 h22 M22,10 v11 c0,2.5 6.5,2.5 6.5,8 a6.5,6.5 0 0 1 -13,0</string>
</resources>
