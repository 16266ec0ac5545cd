import type { Recorder } from '@/lib/services/types';

const LEVEL_GAIN = 2;

export function createBrowserRecorder(): Recorder {
  let active: { recorder: MediaRecorder; analyser: AnalyserNode; file: Promise<Blob> } | null =
    null;
  let audioContext: AudioContext | null = null;

  function stopTracks(stream: MediaStream): void {
    stream.getTracks().forEach((track) => track.stop());
  }

  return {
    requestPermission: () =>
      navigator.mediaDevices
        .getUserMedia({ audio: true })
        .then(stopTracks)
        .then(
          () => true,
          () => false,
        ),

    async startRecording(_maxDurationMs, onEnd) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      audioContext ??= new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);

      const recorder = new MediaRecorder(stream);
      const file = new Promise<Blob>((resolve) => {
        recorder.ondataavailable = (event) => resolve(event.data);
      });
      recorder.onstop = onEnd;
      recorder.start();
      active = { recorder, analyser, file };
    },

    getLevel() {
      if (!active) return 0;
      const samples = new Float32Array(active.analyser.fftSize);
      active.analyser.getFloatTimeDomainData(samples);
      return Math.min(1, LEVEL_GAIN * Math.max(...samples));
    },

    async stopRecording() {
      if (!active) throw new Error('stopRecording requires a started recording');
      const { recorder, file } = active;
      active = null;
      recorder.stop();
      stopTracks(recorder.stream);
      return URL.createObjectURL(await file);
    },
  };
}
