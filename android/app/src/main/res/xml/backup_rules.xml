<!-- Android 7 and 8 lack requireFlags, so the cloud backup rule also applies to device transfer. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
