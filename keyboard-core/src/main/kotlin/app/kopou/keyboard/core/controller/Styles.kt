package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.layout.DisplayConfiguration
import app.kopou.keyboard.core.layout.KeyboardAssets
import app.kopou.keyboard.core.layout.Viewport
import app.kopou.keyboard.core.layout.computeFrame
import app.kopou.keyboard.core.model.LanguageSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.ThemeSetting
import app.kopou.keyboard.core.scene.KeyboardStyle

internal fun isDarkTheme(settings: Settings, display: DisplayConfiguration): Boolean = when (settings.theme) {
    ThemeSetting.SYSTEM -> display.isNightMode
    ThemeSetting.LIGHT -> false
    ThemeSetting.DARK -> true
}

private fun selectLanguage(settings: Settings, display: DisplayConfiguration): Script = when (settings.language) {
    LanguageSetting.ENGLISH -> Script.ENGLISH
    LanguageSetting.ASSAMESE -> Script.ASSAMESE
    LanguageSetting.SYSTEM ->
        display.languageCodes.firstNotNullOfOrNull { code -> Script.entries.find { it.id == code } } ?: Script.ENGLISH
}

internal fun createStyle(
    assets: KeyboardAssets,
    layout: LayoutId,
    viewport: Viewport,
    settings: Settings,
): KeyboardStyle {
    val theme = assets.theme
    val language = selectLanguage(settings, viewport.display)
    return KeyboardStyle(
        frame = computeFrame(theme, viewport, layout, settings.height),
        colors = if (isDarkTheme(settings, viewport.display)) theme.colors.dark else theme.colors.light,
        icons = theme.iconGlyphs,
        language = language,
        strings = assets.strings.getValue(language),
    )
}
