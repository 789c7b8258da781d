<resources>
  <color name="background">#0B0F14</color>
  <color name="accent">#74ABFF</color>
</resources>
