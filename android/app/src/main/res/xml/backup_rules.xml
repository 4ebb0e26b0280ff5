<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not listed, such as MapLibre's tile database, is left out. -->
<full-backup-content>
    <include domain="file" path="mmkv" />
    <include domain="file" path="report-photos" />
</full-backup-content>
