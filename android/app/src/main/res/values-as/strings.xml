<resources>
    <string name="app_name">কপৌ</string>
    <string name="keyboard_phonetic">কপৌ ধ্বনিভিত্তিক</string>
    <string name="keyboard_simple">কপৌ সৰল</string>
    <string name="keyboard_old">কপৌ পুৰণি</string>
</resources>
