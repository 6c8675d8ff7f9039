<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- Other apps can be given only the copies that are made for sharing. -->
    <cache-path name="outbox" path="outbox/" />
</paths>
