<!-- These values equal the light color tokens in src/theme. -->
<resources>
  <color name="background">#F8F7F4</color>
  <color name="surface">#FFFFFF</color>
  <color name="primary">#0F4C81</color>
  <color name="ic_launcher_background">#F8F7F4</color>
</resources>
