<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Everything that is not included, such as the sign-in, is left out. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage/databases/amble/" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/amble/" />
    </device-transfer>
</data-extraction-rules>
