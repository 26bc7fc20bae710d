package app.kopou.keyboard.core.emoji

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.platform.TaskScheduler

private const val HEADER_HEIGHT_IN_CELLS = 0.6f

/** [index] counts across all categories. */
class EmojiCell(val index: Int, val key: Key, val bounds: Bounds)

class EmojiSection(val category: EmojiCategory, val tabBounds: Bounds, val headerBounds: Bounds)

/** Returns the area of the keys under the panel. */
fun getEmojiKeyRowBounds(frame: KeyboardFrame): Bounds =
    frame.keyAreaBounds.run { copy(top = bottom - frame.metrics.emojiCellSize - frame.metrics.padding) }

/**
 * Category tabs in the strip, over one scrolling grid. Header and cell bounds are those at scroll offset 0;
 * [toViewBounds] applies the current offset.
 */
class EmojiPanel(val catalog: EmojiCatalog, val frame: KeyboardFrame, scheduler: TaskScheduler, onScroll: () -> Unit) {
    val bounds: Bounds = frame.keyAreaBounds.copy(bottom = getEmojiKeyRowBounds(frame).top)

    private val cellSize = frame.metrics.emojiCellSize
    private val gridBounds = bounds.insetBy(frame.metrics.padding, 0f)
    private val columns = gridBounds.splitIntoColumns(maxOf(1, (gridBounds.width / cellSize).toInt()))
    private val cells = mutableListOf<EmojiCell>()
    private val contentBottom: Float get() = cells.lastOrNull()?.bounds?.bottom ?: bounds.top

    val sections: List<EmojiSection> = catalog.categories.zip(
        frame.stripBounds.insetBy(frame.metrics.padding, 0f).splitIntoColumns(catalog.categories.size),
        ::appendSection,
    )
    val scroller: Scroller = Scroller(maxOf(0f, contentBottom - bounds.bottom), scheduler, onScroll)

    /** The section that the first visible row belongs to. */
    val selectedSection: EmojiSection?
        get() = sections.lastOrNull { it.headerBounds.top < bounds.top + scroller.offset + cellSize / 2 }

    val visibleCells: List<EmojiCell>
        get() = cells.subList(
            countLeadingCells { it.bounds.bottom <= bounds.top + scroller.offset },
            countLeadingCells { it.bounds.top < bounds.bottom + scroller.offset },
        )

    fun toViewBounds(contentBounds: Bounds): Bounds = contentBounds.offsetBy(0f, -scroller.offset)

    fun findCell(point: Point): EmojiCell? = visibleCells.find { point in toViewBounds(it.bounds) }

    fun scrollToSection(section: EmojiSection) {
        scroller.scrollTo(section.headerBounds.top - bounds.top)
    }

    private fun appendSection(category: EmojiCategory, tabBounds: Bounds): EmojiSection {
        val header = gridBounds.copy(top = contentBottom, bottom = contentBottom + cellSize * HEADER_HEIGHT_IN_CELLS)
        category.keys.forEachIndexed { index, key ->
            val top = header.bottom + index / columns.size * cellSize
            val cellBounds = columns[index % columns.size].copy(top = top, bottom = top + cellSize)
            cells.add(EmojiCell(cells.size, key, cellBounds))
        }
        return EmojiSection(category, tabBounds, header)
    }

    /** The comparison never returns 0, so the search yields its inverted insertion point. */
    private fun countLeadingCells(predicate: (EmojiCell) -> Boolean): Int =
        -cells.binarySearch { if (predicate(it)) -1 else 1 } - 1
}
