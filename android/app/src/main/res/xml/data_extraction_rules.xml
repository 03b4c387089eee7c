<!-- Android 12 and newer. Photos, in the file domain, would exceed the 25 MB cloud backup quota. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
