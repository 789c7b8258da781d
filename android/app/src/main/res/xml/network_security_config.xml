<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false"/>
  <!-- The writeModuleCa task of app/build.gradle generates raw/module_ca. -->
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="false">192.168.4.1</domain>
    <trust-anchors>
      <certificates src="@raw/module_ca"/>
    </trust-anchors>
  </domain-config>
</network-security-config>
