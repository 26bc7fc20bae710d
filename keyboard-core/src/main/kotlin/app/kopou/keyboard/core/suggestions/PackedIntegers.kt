package app.kopou.keyboard.core.suggestions

/**
 * Small non-negative integers, one per UTF-16 unit. JSON parses such a string several times faster than an array of
 * numbers, and it needs no decoding pass.
 */
typealias PackedIntegers = String

/** The code of "0", which lies above the control characters that JSON escapes. */
private const val ZERO_CODE = 0x30
private const val FIRST_SURROGATE_CODE = 0xD800
private const val MAX_PACKED_INTEGER = FIRST_SURROGATE_CODE - ZERO_CODE - 1

private fun packInteger(value: Int): Char {
    require(value in 0..MAX_PACKED_INTEGER) { "value $value is not an integer from 0 to $MAX_PACKED_INTEGER" }
    return (ZERO_CODE + value).toChar()
}

fun packIntegers(values: List<Int>): PackedIntegers = String(CharArray(values.size) { packInteger(values[it]) })

fun getInteger(integers: PackedIntegers, index: Int): Int = integers[index].code - ZERO_CODE
