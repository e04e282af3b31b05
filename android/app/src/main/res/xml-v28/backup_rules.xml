<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Keep it equivalent to xml/data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="backup/" />
    <include domain="file" path="workspaces/" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="settings/" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="mmkv/" requireFlags="deviceToDeviceTransfer" />
    <exclude domain="file" path="mmkv/credentials" />
    <exclude domain="file" path="mmkv/credentials.crc" />
    <exclude domain="file" path="mmkv/session" />
    <exclude domain="file" path="mmkv/session.crc" />
    <exclude domain="file" path="mmkv/permissions" />
    <exclude domain="file" path="mmkv/permissions.crc" />
</full-backup-content>
