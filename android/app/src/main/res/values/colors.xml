<resources>
  <color name="background">#F3F5F8</color>
  <color name="accent">#1257D6</color>
  <color name="logo_background">#FFC21A</color>
  <color name="logo_foreground">#0E1620</color>
</resources>
