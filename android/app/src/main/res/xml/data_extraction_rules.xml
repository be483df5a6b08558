<!--
    From Android 12, allowBackup="false" does not disable device-to-device transfer. Keystore keys
    are not transferred, and react-native-encrypted-storage falls back to unencrypted preferences
    when it cannot decrypt its file.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
