<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. react-native-nitro-sqlite stores the database in filesDir, so its domain
    is "file". Pending reminders are left out, because the app rebuilds them at launch.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="dropless.sqlite" />
        <include domain="file" path="dropless.sqlite-journal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="dropless.sqlite" />
        <include domain="file" path="dropless.sqlite-journal" />
    </device-transfer>
</data-extraction-rules>
