package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.text.APOSTROPHE

/** A shorter text is one edit away from too many words. */
private const val MIN_CORRECTED_LENGTH = 3

/** Lists the texts one edit from [key] that start as some word of [trie] does. */
private fun listEdits(trie: Trie, key: String): List<String> = buildList {
    var node = ROOT_NODE
    for (index in key.indices) {
        val head = key.take(index)
        val tail = key.drop(index + 1)
        add(head + tail)
        add(head + tail.take(1) + key[index] + tail.drop(1))
        for (child in trie.getFirstChild(node) until trie.getChildLimit(node)) {
            add(head + trie.getLabel(child) + tail)
            add(head + trie.getLabel(child) + key[index] + tail)
        }
        node = trie.findChild(node, key[index].code)
        if (node == NO_NODE) break
    }
}

/** Adds the English words that start with [key] or are one edit from it. */
fun rankEnglishWords(language: LanguageData, key: String, ranking: Ranking) {
    val englishWords = language.englishWords
    englishWords.rankWord(key, 0, ranking)
    englishWords.rankCompletions(key, language.weights.englishCompletionCost, ranking)
    for (edit in listEdits(englishWords.trie, key)) {
        if (edit.replaceFirst(APOSTROPHE.toString(), "") == key) {
            englishWords.rankWord(edit, 0, ranking)
        } else if (key.length >= MIN_CORRECTED_LENGTH) {
            englishWords.rankWord(edit, language.weights.editCost, ranking)
        }
    }
}

/** Keeps the capitals of [word] and adds those of [typedText]. */
fun applyTypedCase(word: String, typedText: String): String = when {
    typedText.count(Char::isUpperCase) > 1 && typedText.none(Char::isLowerCase) -> word.uppercase()
    typedText.firstOrNull()?.isUpperCase() == true -> word.replaceFirstChar(Char::uppercaseChar)
    else -> word
}
