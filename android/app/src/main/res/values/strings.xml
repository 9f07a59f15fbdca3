<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Crypto Trading Journal</string>
    <string name="title_activity_main">Crypto Trading Journal</string>
    <string name="package_name">com.example.cryptojournal</string>
    <string name="custom_url_scheme">com.example.cryptojournal</string>
</resources>
