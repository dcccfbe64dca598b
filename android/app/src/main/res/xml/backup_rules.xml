<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Everything that is not included, such as the sign-in, is left out. -->
<full-backup-content>
    <include domain="database" path="async-storage/databases/amble/" />
</full-backup-content>
