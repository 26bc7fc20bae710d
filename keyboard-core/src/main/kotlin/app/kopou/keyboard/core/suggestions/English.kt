package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.text.APOSTROPHE

/** A shorter text is one edit away from too many words. */
private const val MIN_CORRECTED_LENGTH = 3

/** Adds the words that start with [key] or are one edit from it. A missing apostrophe is free. */
fun rankEnglishWords(language: LanguageData, key: String, editCost: Int, ranking: Ranking) {
    val englishWords = language.englishWords
    val trie = englishWords.trie
    englishWords.rankWord(key, 0, ranking)
    englishWords.rankCompletions(key, language.weights.englishCompletionCost, ranking)

    /** Ranks the path to [node] followed by [ending], if that is a word. */
    fun rankEdit(node: Int, ending: String, matchCost: Int) {
        if (!ranking.acceptsCost(matchCost + englishWords.getBestCost(node))) return
        val wordNode = trie.findNode(ending, node)
        if (englishWords.isWord(wordNode)) {
            ranking.add(trie.getPath(wordNode), matchCost + englishWords.getWordCost(wordNode))
        }
    }

    val cost = if (key.length >= MIN_CORRECTED_LENGTH) editCost else INFINITE_COST
    var node = ROOT_NODE
    for (index in key.indices) {
        val fromLetter = key.drop(index)
        val afterLetter = key.drop(index + 1)
        // Deletion and transposition, then substitution and insertion.
        rankEdit(node, afterLetter, cost)
        rankEdit(node, afterLetter.take(1) + key[index] + afterLetter.drop(1), cost)
        for (child in trie.getFirstChild(node) until trie.getChildLimit(node)) {
            rankEdit(child, afterLetter, cost)
            rankEdit(child, fromLetter, if (trie.getLabel(child) == APOSTROPHE) 0 else cost)
        }
        node = trie.findChild(node, key[index].code)
        if (node == NO_NODE) break
    }
}

/** Keeps the capitals of [word] and adds those of [typedText]. */
fun applyTypedCase(word: String, typedText: String): String = when {
    typedText.count(Char::isUpperCase) > 1 && typedText.none(Char::isLowerCase) -> word.uppercase()
    typedText.firstOrNull()?.isUpperCase() == true -> word.replaceFirstChar(Char::uppercaseChar)
    else -> word
}
