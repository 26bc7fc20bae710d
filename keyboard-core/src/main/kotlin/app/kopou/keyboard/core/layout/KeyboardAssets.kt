package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.readJson

class KeyboardAssets(val layouts: KeyboardLayouts, val theme: KeyboardTheme, val strings: Map<Script, KeyboardStrings>)

fun loadKeyboardAssets(assets: AssetReader): KeyboardAssets = KeyboardAssets(
    layouts = KeyboardLayouts(assets.readJson("keyboardLayouts.json")),
    theme = assets.readJson("keyboardTheme.json"),
    strings = assets.readJson("keyboardStrings.json"),
)
