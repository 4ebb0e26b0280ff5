<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Whatever is not listed, such as MapLibre's tile database, is left out. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv" />
        <include domain="file" path="report-photos" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
        <include domain="file" path="report-photos" />
    </device-transfer>
</data-extraction-rules>
