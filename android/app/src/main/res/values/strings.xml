<resources>
    <string name="app_name">Kopou</string>
    <string name="keyboard_phonetic">Kopou Phonetic</string>
    <string name="keyboard_simple">Kopou Simple</string>
    <string name="keyboard_old">Kopou Old</string>
</resources>
