<resources>
  <color name="brand">#0077C8</color>
  <color name="accent">#0065AD</color>
  <color name="ground">#FFFFFF</color>
</resources>
