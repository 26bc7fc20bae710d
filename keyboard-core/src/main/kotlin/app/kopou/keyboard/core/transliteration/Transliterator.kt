package app.kopou.keyboard.core.transliteration

import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.readJson
import app.kopou.keyboard.core.text.HASANTA
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
enum class RuleKind {
    @SerialName("consonant")
    CONSONANT,

    @SerialName("vowel")
    VOWEL,

    @SerialName("sign")
    SIGN,

    @SerialName("symbol")
    SYMBOL,
}

@Serializable
data class PhoneticRule(
    val latin: String,
    val output: String,
    val kind: RuleKind,
    /** A vowel's output after a consonant. */
    val signOutput: String? = null,
    /** A consonant's output after a hasanta. */
    val joinedOutput: String? = null,
    /** The consonant that a sign becomes before a vowel. */
    val beforeVowelOutput: String? = null,
)

private const val MAX_RULE_LENGTH = 4

/** Converts Latin text to Assamese by the Rodali scheme. */
class Transliterator(val rules: List<PhoneticRule>) {
    private val rulesByLatin: Map<String, PhoneticRule> = rules.associateBy { it.latin }
    private val ruleCharacters: Set<Char> = rules.flatMap { it.latin.toList() }.toSet()

    /**
     * With [followsConsonant], a leading vowel takes its sign form. A leading consonant never joins the
     * preceding text.
     */
    fun transliterate(buffer: String, followsConsonant: Boolean = false): String = buildString {
        val rules = matchRules(buffer)
        rules.forEachIndexed { index, rule ->
            val isAfterConsonant = if (index == 0) followsConsonant else rules[index - 1].kind == RuleKind.CONSONANT
            if (rule.kind == RuleKind.CONSONANT && isAfterConsonant && index > 0) append(HASANTA)
            when {
                endsWith(HASANTA) -> append(rule.joinedOutput ?: rule.output)
                isAfterConsonant -> append(rule.signOutput ?: rule.output)
                else -> append(rule.output)
            }
        }
    }

    private fun matchRules(buffer: String): List<PhoneticRule> {
        val latin = buildString { buffer.forEach { append(foldCase(it)) } }
        val rules = mutableListOf<PhoneticRule>()
        var offset = 0
        while (offset < latin.length) {
            val rule = findLongestRule(latin, offset)
            rules.add(rule)
            offset += rule.latin.length
        }
        return rules.mapIndexed { index, rule ->
            if (rule.beforeVowelOutput != null && rules.getOrNull(index + 1)?.kind == RuleKind.VOWEL) {
                rule.copy(kind = RuleKind.CONSONANT, output = rule.beforeVowelOutput)
            } else {
                rule
            }
        }
    }

    private fun foldCase(character: Char): Char {
        val lowerCase = character.lowercaseChar()
        val isFolded = character in 'A'..'Z' && character !in ruleCharacters && lowerCase in ruleCharacters
        return if (isFolded) lowerCase else character
    }

    /** A character that starts no rule passes through as a symbol. */
    private fun findLongestRule(latin: String, offset: Int): PhoneticRule {
        for (length in minOf(MAX_RULE_LENGTH, latin.length - offset) downTo 1) {
            rulesByLatin[latin.substring(offset, offset + length)]?.let { return it }
        }
        val character = latin[offset].toString()
        return PhoneticRule(latin = character, output = character, kind = RuleKind.SYMBOL)
    }
}

fun loadTransliterator(assets: AssetReader): Transliterator = Transliterator(assets.readJson("phoneticRules.json"))
