<!-- These values equal the dark color tokens in src/theme. -->
<resources>
  <color name="background">#111316</color>
  <color name="surface">#1B1E23</color>
  <color name="primary">#8EC3F2</color>
</resources>
