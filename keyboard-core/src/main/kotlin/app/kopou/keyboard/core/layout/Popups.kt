package app.kopou.keyboard.core.layout

private const val POPUP_MARGIN_DP = 2f

data class PopupCell<out Item>(val item: Item, val bounds: Bounds)

data class Popup<out Item>(val bounds: Bounds, val cells: List<PopupCell<Item>>, val selectedCell: PopupCell<Item>?)

/** Returns one popup cell above [keyBounds]: the key preview, and the start of the long-press popup. */
fun positionPreview(keyBounds: Bounds, frame: KeyboardFrame): Bounds {
    val width = maxOf(frame.metrics.popupCellWidth, keyBounds.width)
    val height = frame.metrics.popupCellHeight
    val center = Point(keyBounds.center.x, keyBounds.top - frame.toPixels(POPUP_MARGIN_DP) - height / 2)
    return createCenteredBounds(center, width, height).moveInside(getPopupArea(frame))
}

/** The first alternative is above the key and selected. The others extend towards the middle of the keyboard. */
fun positionAlternatives(alternatives: List<Key>, keyBounds: Bounds, frame: KeyboardFrame): Popup<Key> {
    val area = getPopupArea(frame)
    val firstCell = positionPreview(keyBounds, frame)
    val width = minOf(firstCell.width * alternatives.size, area.width)
    val extendsLeft = keyBounds.center.x > area.center.x
    val left = if (extendsLeft) firstCell.right - width else firstCell.left
    val bounds = firstCell.copy(left = left, right = left + width).moveInside(area)
    val columns = bounds.splitIntoColumns(alternatives.size)
    val cells = alternatives.zip(if (extendsLeft) columns.asReversed() else columns, ::PopupCell)
    return Popup(bounds, cells, cells.first())
}

/** The menu opens under the strip, so that lifting the finger from the suggestion chooses nothing. */
fun <Item> positionMenu(items: List<Item>, slotBounds: Bounds, frame: KeyboardFrame): Popup<Item> {
    val area = getPopupArea(frame)
    val height = frame.metrics.menuItemHeight * items.size
    val center = Point(slotBounds.center.x, slotBounds.bottom + frame.toPixels(POPUP_MARGIN_DP) + height / 2)
    val bounds = createCenteredBounds(center, minOf(frame.metrics.menuWidth, area.width), height).moveInside(area)
    return Popup(bounds, items.zip(bounds.splitIntoRows(items.size), ::PopupCell), selectedCell = null)
}

private fun getPopupArea(frame: KeyboardFrame): Bounds = frame.contentBounds.insetBy(frame.toPixels(POPUP_MARGIN_DP))
