package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.Point

/** Values of `MotionEvent.getActionMasked`. */
object PointerActions {
    const val DOWN = 0
    const val UP = 1
    const val MOVE = 2
    const val CANCEL = 3
    const val POINTER_DOWN = 5
    const val POINTER_UP = 6
}

class Pointer(val id: Int, x: Float, y: Float) {
    val position: Point = Point(x, y)
}

/** The unchanged values of a `MotionEvent`. [pointers] is in the order of the pointer indexes. */
class PointerEvent(val actionMasked: Int, val actionIndex: Int, val eventTimeMillis: Long, val pointers: List<Pointer>)
