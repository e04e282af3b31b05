<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. An exclude takes precedence over an include. -->
<data-extraction-rules>
    <!-- Auto Backup uploads nothing above 25 MB; the app keeps backup/ under 20 MB. -->
    <cloud-backup>
        <include domain="file" path="backup/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="backup/" />
        <include domain="file" path="workspaces/" />
        <include domain="file" path="settings/" />
        <include domain="file" path="mmkv/" />
        <exclude domain="file" path="mmkv/credentials" />
        <exclude domain="file" path="mmkv/credentials.crc" />
        <exclude domain="file" path="mmkv/session" />
        <exclude domain="file" path="mmkv/session.crc" />
        <exclude domain="file" path="mmkv/permissions" />
        <exclude domain="file" path="mmkv/permissions.crc" />
    </device-transfer>
</data-extraction-rules>
