import type { Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from '../glove/word-vectors';
import type { ComputationGraph } from './computation-graph';
import { type GruLayer, runGruLayer, STATE_SIZE } from './gru-layer';
import { NETWORK_LABELS } from './labels';
import type { TaggedSentence } from './tagged-sentence';
import { createTensor, type Tensor } from './tensor';

/** The most frequent words get a trained vector in addition to their GloVe vector. */
export const TRAINED_WORD_COUNT = 600;

const TAGS =
  'X ADJ ADP ADV AUX CCONJ DET INTJ NOUN NUM PART PRON PROPN SCONJ SYM VERB TIME PAST START END QUESTION'.split(
    ' ',
  );
const DROPOUT_RATES = { glove: 0.15, word: 0.1, sentence: 0.25 };
const SENTENCE_SIZE = 2 * STATE_SIZE;
const NEIGHBOUR_SIZE = 16;
const HIDDEN_SIZE = 64;
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const PASSAGE_RADIUS = 12;
const CONTEXT_SIZE = NEIGHBOUR_OFFSETS.length * (NEIGHBOUR_SIZE + 1) + NEIGHBOUR_SIZE;

/** Returns a matrix: stored weights for inference, or random ones for training. */
type ParameterSource = (name: string, rowCount: number, rowLength: number) => Tensor;

function getRefinedTag({ normal, lemma, tag }: Token): string {
  if (TIME_WORDS.has(normal)) return 'TIME';
  const isInflectedVerb = (tag === 'VERB' || tag === 'AUX') && normal !== lemma;
  return isInflectedVerb && !/(?:ing|(?<!wa)s|^are|^am)$/.test(normal) ? 'PAST' : tag;
}

/** Encodes each sentence in both directions, and labels it in the context of its neighbours. */
export class RecurrentNetwork {
  private readonly rowByWord: ReadonlyMap<string, number>;
  private readonly embeddings: Record<'words' | 'tags', Tensor>;
  private readonly layers: Record<'glove' | 'neighbour' | 'hidden' | 'output', Tensor>;
  private readonly gruLayers: Record<'forward' | 'backward', GruLayer>;

  constructor(
    private readonly wordVectors: WordVectors,
    trainedWords: readonly string[],
    getParameter: ParameterSource,
  ) {
    const getLayer = (name: string, inputSize: number, outputSize: number): Tensor =>
      getParameter(name, outputSize, inputSize + 1);
    const getGruLayer = (name: string): GruLayer => ({
      update: getLayer(`${name}.update`, 2 * STATE_SIZE, STATE_SIZE),
      reset: getLayer(`${name}.reset`, 2 * STATE_SIZE, STATE_SIZE),
      candidate: getLayer(`${name}.candidate`, 2 * STATE_SIZE, STATE_SIZE),
    });
    this.rowByWord = new Map(trainedWords.map((word, row) => [word, row]));
    this.embeddings = {
      words: getParameter('words', TRAINED_WORD_COUNT + 1, STATE_SIZE),
      tags: getParameter('tags', TAGS.length, STATE_SIZE),
    };
    this.gruLayers = {
      forward: getGruLayer('forward'),
      backward: getGruLayer('backward'),
    };
    this.layers = {
      glove: getLayer('glove', WORD_VECTOR_DIMENSIONS, STATE_SIZE),
      neighbour: getLayer('neighbour', SENTENCE_SIZE, NEIGHBOUR_SIZE),
      hidden: getLayer('hidden', SENTENCE_SIZE + CONTEXT_SIZE, HIDDEN_SIZE),
      output: getLayer('output', SENTENCE_SIZE + HIDDEN_SIZE, NETWORK_LABELS.length),
    };
  }

  /** Returns, for each sentence, a logit for each of `NETWORK_LABELS`. */
  computeLogits(graph: ComputationGraph, sentences: readonly TaggedSentence[]): Tensor[] {
    const encodings = sentences.map((sentence) => this.encodeSentence(graph, sentence));
    const neighbours = encodings.map((encoding) =>
      graph.applyActivation('tanh', graph.applyLinear(this.layers.neighbour, encoding)),
    );
    const missingNeighbour = createTensor(new Float32Array(NEIGHBOUR_SIZE));

    return encodings.map((encoding, index) => {
      const passage = neighbours.slice(
        Math.max(0, index - PASSAGE_RADIUS),
        index + PASSAGE_RADIUS + 1,
      );
      const speakerChanges = Float32Array.from(NEIGHBOUR_OFFSETS, (offset) => {
        const neighbour = sentences[index + offset];
        return neighbour && neighbour.speaker !== sentences[index]?.speaker ? 1 : 0;
      });
      const input = graph.concatenateVectors([
        encoding,
        ...NEIGHBOUR_OFFSETS.map((offset) => neighbours[index + offset] ?? missingNeighbour),
        createTensor(speakerChanges),
        graph.sumVectors(
          passage,
          passage.map(() => 1 / passage.length),
        ),
      ]);
      const hidden = graph.applyActivation('relu', graph.applyLinear(this.layers.hidden, input));
      return graph.applyLinear(this.layers.output, graph.concatenateVectors([encoding, hidden]));
    });
  }

  private encodeSentence(graph: ComputationGraph, { tokens, text }: TaggedSentence): Tensor {
    const inputs = [
      this.embedTag(graph, 'START'),
      ...tokens.map((token) => this.embedToken(graph, token)),
      this.embedTag(graph, text.endsWith('?') ? 'QUESTION' : 'END'),
    ];
    const forwardStates = runGruLayer(graph, this.gruLayers.forward, inputs);
    const backwardStates = runGruLayer(graph, this.gruLayers.backward, inputs.toReversed());
    const states = forwardStates.map((state, index) =>
      graph.concatenateVectors([state, ...backwardStates.slice(index, index + 1)]),
    );
    return graph.applyDropout(graph.poolMaximum(states), DROPOUT_RATES.sentence);
  }

  private embedTag(graph: ComputationGraph, tag: string): Tensor {
    return graph.selectRow(this.embeddings.tags, Math.max(0, TAGS.indexOf(tag)), STATE_SIZE);
  }

  private embedToken(graph: ComputationGraph, token: Token): Tensor {
    const gloveVector = createTensor(
      this.wordVectors.getVector(token.normal) ?? new Float32Array(WORD_VECTOR_DIMENSIONS),
    );
    const word = graph.sumVectors([
      graph.applyLinear(this.layers.glove, graph.applyDropout(gloveVector, DROPOUT_RATES.glove)),
      graph.selectRow(
        this.embeddings.words,
        this.rowByWord.get(token.normal) ?? TRAINED_WORD_COUNT,
        STATE_SIZE,
      ),
    ]);
    return graph.sumVectors([
      graph.applyDropout(word, DROPOUT_RATES.word, 'vector'),
      this.embedTag(graph, getRefinedTag(token)),
    ]);
  }
}
